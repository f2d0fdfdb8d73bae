import {ALL_TIPS, tipsForToday} from '@stridekin/core/tips/choose';
import {TIP_TOPICS, type Tip, type TipTopic} from '@stridekin/core/tips/types';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chips} from '../../../components/Chips';
import {Heading} from '../../../components/Heading';
import type {IconName} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Spinner} from '../../../components/Loaded';
import {ScrollBody} from '../../../components/Screen';
import {space} from '../../../theme';
import {useCircumstances} from './useCircumstances';

const TOPICS: Record<TipTopic, {label: string; icon: IconName}> = {
  training: {label: 'Technique', icon: 'running'},
  recovery: {label: 'Recovery', icon: 'bed'},
  racing: {label: 'Racing', icon: 'flag-checkered'},
  fuel: {label: 'Food and drink', icon: 'apple-alt'},
  habits: {label: 'Habits', icon: 'calendar-check'},
  safety: {label: 'Safety', icon: 'shield-alt'},
};

const OPTIONS = [
  {value: null, label: 'For you'},
  ...TIP_TOPICS.map(value => ({value, label: TOPICS[value].label})),
];

function TipGroup({heading, tips}: {heading?: string; tips: Tip[]}) {
  return (
    <View style={styles.group}>
      {!!heading && <Heading title={heading} />}
      {tips.map(({title, text, topic}) => (
        <ListRow
          key={title}
          icon={TOPICS[topic].icon}
          title={title}
          detail={text}
        />
      ))}
    </View>
  );
}

function TipsForYou() {
  const circumstances = useCircumstances();
  if (!circumstances) {
    return <Spinner />;
  }
  return tipsForToday(circumstances).map(group => (
    <TipGroup key={group.heading} {...group} />
  ));
}

export function TipsPane() {
  const [topic, setTopic] = useState<TipTopic | null>(null);
  return (
    <ScrollBody>
      <Chips
        scroll
        label="Topic"
        options={OPTIONS}
        value={topic}
        onChange={setTopic}
      />
      {topic ? (
        <TipGroup tips={ALL_TIPS.filter(tip => tip.topic === topic)} />
      ) : (
        <TipsForYou />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  group: {gap: space.s},
});
