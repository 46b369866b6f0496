import type { Row } from '../../api/types';
import { Button } from '../../components/Button';
import { ReportThisLink } from '../../components/ReportThisLink';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { type ReportSection, SUMMARY_SECTIONS } from '../../domain/reportSections';
import { ROOTS } from '../../domain/roots';
import { NOT_THERAPY_NOTICE } from '../../domain/support';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheetState } from '../../hooks/useSheetState';
import { AnswerSheet, type ReportQuote } from './AnswerSheet';
import { ComparisonCard } from './ComparisonCard';
import { CorrectionSheet } from './CorrectionSheet';
import { ReportHero } from './ReportHero';
import { RootNote } from './RootNote';
import { SectionCorrections } from './SectionCorrections';
import { SummaryBlock } from './SummaryBlock';
import type { CorrectionTarget } from './useCorrectionForm';
import { type PathAction, usePathAction } from './usePathAction';

export function ReportView({ report }: { report: Row<'report'> }) {
  const navigation = useAppNavigation();
  const pathAction = usePathAction(report.id);
  const answerSheet = useSheetState<ReportQuote>();
  const correctionSheet = useSheetState<CorrectionTarget>();

  function renderCorrections(section: ReportSection) {
    return (
      <SectionCorrections
        reportId={report.id}
        section={section}
        onEdit={correctionSheet.openSheet}
      />
    );
  }

  return (
    <Screen
      onBack={navigation.goBack}
      hero={<ReportHero report={report} />}
      footer={pathAction && <PathFooter {...pathAction} />}
    >
      {SUMMARY_SECTIONS.map((section) => (
        <SummaryBlock
          key={section}
          report={report}
          section={section}
          onOpenQuote={answerSheet.openSheet}
        >
          {renderCorrections(section)}
        </SummaryBlock>
      ))}
      <ComparisonCard report={report} />
      <SectionHeader title="Your six roots" />
      <Stack>
        {ROOTS.map((root) => (
          <RootNote key={root} report={report} root={root}>
            {renderCorrections(root)}
          </RootNote>
        ))}
      </Stack>
      <Stack gap="none">
        <Text variant="caption" color="textMuted">
          Written by Wren, an AI, from your answers. {NOT_THERAPY_NOTICE}
        </Text>
        <ReportThisLink
          onPress={() => {
            navigation.navigate('ContentReport', { entity: 'report', entityId: report.id });
          }}
        />
      </Stack>
      <AnswerSheet
        isOpen={answerSheet.isOpen}
        assessmentId={report.assessmentId}
        quote={answerSheet.item}
        onClose={answerSheet.closeSheet}
      />
      {correctionSheet.item && (
        <CorrectionSheet
          key={correctionSheet.openCount}
          isOpen={correctionSheet.isOpen}
          target={correctionSheet.item}
          onClose={correctionSheet.closeSheet}
        />
      )}
    </Screen>
  );
}

function PathFooter({ label, caption, onPress }: PathAction) {
  return (
    <>
      <Button label={label} onPress={onPress} />
      {caption && (
        <Text variant="caption" color="textMuted" align="center">
          {caption}
        </Text>
      )}
    </>
  );
}
