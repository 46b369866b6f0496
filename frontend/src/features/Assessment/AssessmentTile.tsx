import { Tile } from '../../components/Tile';
import { useAssessmentSummary } from './useAssessmentSummary';

export function AssessmentTile() {
  const summary = useAssessmentSummary();
  if (!summary) return null;

  const { content, openAssessment } = summary;
  return <Tile icon={content.icon} {...content.tile} onPress={openAssessment} />;
}
