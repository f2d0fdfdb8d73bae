import {useNavigation} from '@react-navigation/native';
import {suggestedQuestions} from '@stridekin/core/coach/questions';
import {ScrollView, StyleSheet} from 'react-native';
import {usePlan} from '../../../api/plan';
import {Chip} from '../../../components/Chips';
import {useToday} from '../../../hooks/useTime';
import {space} from '../../../theme';

export function Suggestions({onAsk}: {onAsk(question: string): void}) {
  const {navigate} = useNavigation();
  const plan = usePlan().data;
  const today = useToday();
  const questions = plan === undefined ? [] : suggestedQuestions(plan, today);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.chips}>
      {questions.map(question => (
        <Chip key={question} label={question} onPress={() => onAsk(question)} />
      ))}
      <Chip
        label="When to stop"
        icon="heartbeat"
        onPress={() => navigate('WarningSigns')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: {marginHorizontal: -space.l},
  chips: {paddingHorizontal: space.l, gap: space.s},
});
