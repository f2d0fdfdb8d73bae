import {useNavigation} from '@react-navigation/native';
import {questionField, type CoachAccess} from '@stridekin/core/api/coach';
import {StyleSheet, View} from 'react-native';
import {useCoachChat} from '../../../api/coach';
import {AppText} from '../../../components/AppText';
import {Composer} from '../../../components/chat/Composer';
import {Icon} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {useIsOnline} from '../../../contexts/SessionContext';
import {useDraft} from '../../../hooks/useDraft';
import {useIsTyping} from '../../../hooks/useIsTyping';
import {QUESTION_DRAFT} from '../../../tasks/coach/CoachChat';
import {colors, radius, space, TOUCH_SIZE} from '../../../theme';
import {Suggestions} from './Suggestions';

/** In view whenever the coach cannot answer. */
function StopAdvice() {
  const {navigate} = useNavigation();
  return (
    <Tappable onPress={() => navigate('WarningSigns')} style={styles.advice}>
      <Icon name="heartbeat" color="rust" />
      <AppText variant="small" color="text" fill>
        Chest pain, dizziness or breathless at rest? Stop and get medical help.
      </AppText>
      <Icon name="chevron-right" size={12} color="muted" />
    </Tappable>
  );
}

export function AskBar({usage}: {usage: CoachAccess | undefined}) {
  const chat = useCoachChat();
  const [draft = '', setDraft] = useDraft<string>(QUESTION_DRAFT);
  const isOnline = useIsOnline();
  const isTyping = useIsTyping() || draft !== '';
  const isLocked = usage?.remaining === 0;
  const canAnswer = isOnline && !isLocked && usage?.isAvailable !== false;

  // The chat shows the progress, so the input is free again at once.
  function ask(text: string) {
    chat.ask(text);
  }

  return (
    <View style={styles.bar}>
      {!canAnswer && <StopAdvice />}
      {canAnswer && !isTyping && <Suggestions onAsk={ask} />}
      <Composer
        placeholder={isLocked ? 'Locked until next month' : 'Ask your coach'}
        rule={questionField}
        draft={draft}
        isLocked={isLocked}
        onChange={setDraft}
        onSend={ask}
      />
      {usage && (
        <AppText variant="caption" center>
          {usage.remaining} of {usage.limit} messages left this month
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: space.l, paddingBottom: space.s, gap: space.xs + 2},
  advice: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderRadius: radius.card,
    backgroundColor: colors.paleAmber,
  },
});
