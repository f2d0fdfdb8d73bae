import {useNavigation} from '@react-navigation/native';
import {lowestTierWith, TIER_BENEFITS} from '@stridekin/core/tiers';
import {usePlan} from '../../../api/plan';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {NeedsConnection} from '../../../components/NeedsConnection';
import {Screen} from '../../../components/Screen';
import {useAthlete} from '../../../contexts/AthleteContext';
import {UpgradePrompt} from '../../subscription/UpgradePrompt';
import {ExportRow} from '../account/ExportRow';
import {ReportCard} from './ReportCard';
import {usePdfPreview} from './usePdfPreview';

function PlanCard() {
  const {navigate} = useNavigation();
  const {openPlan} = usePdfPreview();
  const hasNoPlan = usePlan().data === null;
  return (
    <Card title="Training plan">
      <AppText variant="caption">
        Your weeks as a calendar to print, with a box to tick for each session.
      </AppText>
      {hasNoPlan ? (
        <Button
          label="Set a goal first"
          kind="outline"
          onPress={() => navigate('ChangeGoal')}
        />
      ) : (
        <Button label="Open the plan" icon="file-pdf" onPress={openPlan} />
      )}
    </Card>
  );
}

export function PdfExportScreen() {
  const {tier} = useAthlete();
  return (
    <Screen title="PDF export">
      {TIER_BENEFITS[tier].pdf ? (
        <>
          <NeedsConnection to="make a PDF" />
          <PlanCard />
          <ReportCard />
        </>
      ) : (
        <>
          <UpgradePrompt
            title="Plans and reports"
            message="Print your plan as a calendar, or send a coach or physio a report with charts, best efforts and every workout."
            tier={lowestTierWith('pdf')}
          />
          <ExportRow detail="A ZIP of everything, on every tier" />
        </>
      )}
    </Screen>
  );
}
