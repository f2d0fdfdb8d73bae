import type {PlanContents, ReportContents} from './contents';
import {drawPlanCalendar} from './planCalendar';
import {drawTrainingReport} from './trainingReport';

export type Contents = PlanContents | ReportContents;

export function print(contents: Contents): Promise<Uint8Array> {
  const paper =
    contents.kind === 'plan'
      ? drawPlanCalendar(contents)
      : drawTrainingReport(contents);
  return paper.finish();
}
