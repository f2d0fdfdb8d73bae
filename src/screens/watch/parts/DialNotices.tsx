import {useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {NoticeContext} from '../../../contexts/NoticeContext';
import {Prompt} from './Prompt';

/** A banner would be cut by the circle, so a failure takes the whole face. */
export function DialNotices({children}: PropsWithChildren) {
  const [message, setMessage] = useState('');
  return (
    <NoticeContext value={setMessage}>
      <View style={message ? styles.hidden : styles.fill}>{children}</View>
      {!!message && (
        <Prompt
          title="Sorry"
          message={message}
          choices={[]}
          onBack={() => setMessage('')}
        />
      )}
    </NoticeContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: {display: 'none'},
});
