import {POLICIES} from '@stridekin/core/policies/policies';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Screen} from '../../../components/Screen';
import type {ScreenProps} from '../../../navigation/routes';
import {Points} from '../../coach/Points';

export function PolicyScreen({route}: ScreenProps<'Policy'>) {
  const {title, summary, sections} = POLICIES[route.params.name];
  return (
    <Screen title={title}>
      <AppText>{summary}</AppText>
      {sections.map(({heading, points}) => (
        <Card key={heading} title={heading}>
          <Points items={points} />
        </Card>
      ))}
    </Screen>
  );
}
