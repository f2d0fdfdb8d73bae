import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

/** Whether the on-screen keyboard is up. */
export function useIsTyping(): boolean {
  const [isTyping, setIsTyping] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsTyping(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsTyping(false)),
    ];
    return () => subscriptions.forEach(each => each.remove());
  }, []);
  return isTyping;
}
