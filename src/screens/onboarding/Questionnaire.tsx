import {useFocusEffect} from '@react-navigation/native';
import type {Plan} from '@stridekin/core/plan/types';
import {useCallback, useState} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Inline} from '../../components/Inline';
import {Meter} from '../../components/Meter';
import {Screen, ScrollBody} from '../../components/Screen';
import {useToday} from '../../hooks/useTime';
import {space} from '../../theme';
import type {Draft} from './draft';
import type {Question} from './questions/Question';

const CONTROL = {disc: 'orange', color: 'text', size: 60} as const;

export interface Progress {
  draft: Draft;
  page: number;
}

interface QuestionnaireProps {
  questions: Question[];
  progress: Progress;
  onProgress(progress: Progress): void;
  plan: Plan | null;
  finishLabel: string;
  onFinish(draft: Draft): Promise<void>;
  /** Where going back from the first page leads. */
  onLeave(): unknown;
}

/** Android's back button turns the page back before it leaves the screen. */
function useSystemBack(goBack?: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (goBack && Platform.OS === 'android') {
        const listener = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            goBack();
            return true;
          },
        );
        return () => listener.remove();
      }
    }, [goBack]),
  );
}

/** Asks one question a page. */
export function Questionnaire(props: QuestionnaireProps) {
  const today = useToday();
  const {draft, page} = props.progress;
  const [hasTried, setHasTried] = useState(false);

  function turnTo(next: number) {
    setHasTried(false);
    props.onProgress({draft, page: next});
  }
  const goBack = page > 0 ? () => turnTo(page - 1) : props.onLeave;
  useSystemBack(page > 0 ? goBack : undefined);

  const asked = props.questions.filter(each => !each.isSkipped?.(draft));
  const question = asked[page];
  if (!question) {
    return null;
  }
  const isLast = page === asked.length - 1;
  const situation = {draft, today, plan: props.plan};
  const problem = question.problem?.(situation);
  const error = hasTried ? problem : undefined;

  function goOn() {
    if (problem) {
      return setHasTried(true);
    }
    return isLast ? props.onFinish(draft) : turnTo(page + 1);
  }

  const footer = (
    <>
      {!!error && !question.hasField && (
        <AppText role="alert" color="darkRed" center>
          {error}
        </AppText>
      )}
      <Inline gap="m">
        <IconButton
          {...CONTROL}
          icon="arrow-left"
          label="Back"
          onPress={goBack}
        />
        <AppText aria-hidden variant="strong" fill style={styles.finish}>
          {isLast && props.finishLabel}
        </AppText>
        <IconButton
          {...CONTROL}
          icon={isLast ? 'check' : 'arrow-right'}
          label={isLast ? props.finishLabel : 'Next'}
          onPress={goOn}
        />
      </Inline>
    </>
  );

  return (
    <Screen fixed footer={footer}>
      <View style={styles.progress}>
        <Meter label="Questions answered" share={(page + 1) / asked.length} />
      </View>
      <ScrollBody key={page}>
        <View style={styles.question}>
          <AppText role="heading" variant="title" center>
            {question.title(draft)}
          </AppText>
          <AppText variant="caption" center>
            {question.hint}
          </AppText>
        </View>
        <question.Answer
          {...situation}
          error={error}
          onChange={answers =>
            props.onProgress({draft: {...draft, ...answers}, page})
          }
          onNext={goOn}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {padding: space.l, paddingBottom: space.s},
  question: {paddingTop: space.l, paddingBottom: space.s, gap: space.m},
  finish: {textAlign: 'right'},
});
