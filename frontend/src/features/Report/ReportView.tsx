import { useState } from 'react';

import type { Row } from '../../api/types';
import { Button } from '../../components/Button';
import { ReportThisLink } from '../../components/ReportThisLink';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { type ReportSection, SUMMARY_SECTIONS } from '../../domain/reportSections';
import { ROOTS } from '../../domain/roots';
import { useAppNavigation } from '../../hooks/useAppNavigation';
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
  const [openQuote, setOpenQuote] = useState<ReportQuote | null>(null);
  const [correctionTarget, setCorrectionTarget] = useState<CorrectionTarget | null>(null);

  function renderCorrections(section: ReportSection) {
    return (
      <SectionCorrections reportId={report.id} section={section} onEdit={setCorrectionTarget} />
    );
  }

  return (
    <Screen
      onBack={navigation.goBack}
      hero={<ReportHero report={report} />}
      footer={pathAction && <PathFooter {...pathAction} />}
    >
      {SUMMARY_SECTIONS.map((section) => (
        <SummaryBlock key={section} report={report} section={section} onOpenQuote={setOpenQuote}>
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
          Written by Wren, an AI, from your answers. Understory is not therapy, diagnosis or
          professional care.
        </Text>
        <ReportThisLink
          onPress={() => {
            navigation.navigate('ContentReport', { entity: 'report', entityId: report.id });
          }}
        />
      </Stack>
      <AnswerSheet
        assessmentId={report.assessmentId}
        quote={openQuote}
        onClose={() => {
          setOpenQuote(null);
        }}
      />
      <CorrectionSheet
        target={correctionTarget}
        onClose={() => {
          setCorrectionTarget(null);
        }}
      />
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
