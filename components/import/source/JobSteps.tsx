import type { SourceStatus } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ProgressRing, Row, RowGroup, Spinner } from '@/components/ui';
import { colors } from '@/constants/theme';

const STEPS = ['uploading', 'extracting', 'generating', 'ready'] as const;
const INDICATOR_SIZE = 22;

export type JobStep = Exclude<SourceStatus, 'failed'>;
type StepState = 'done' | 'active' | 'pending';

export interface JobStepsProps {
  /** Null before the first step has begun. */
  currentStep: JobStep | null;
  /** Progress of the current step from 0 to 1, if it can be measured. */
  fraction?: number;
  details: Partial<Record<JobStep, string>>;
}

function getStepState(step: JobStep, currentStep: JobStep | null): StepState {
  if (currentStep === null) return 'pending';
  if (step === currentStep && step !== 'ready') return 'active';
  return STEPS.indexOf(step) <= STEPS.indexOf(currentStep) ? 'done' : 'pending';
}

function StepIndicator({ state, fraction }: { state: StepState; fraction?: number }): ReactElement {
  if (state === 'done')
    return <Icon name="checkCircle" size={INDICATOR_SIZE} color={colors.success} />;
  if (state === 'active' && !fraction)
    return <Spinner size={INDICATOR_SIZE} color={colors.accent} />;
  return (
    <ProgressRing
      progress={state === 'active' ? (fraction ?? 0) : 0}
      size={INDICATOR_SIZE}
      strokeWidth={3}
      color={colors.accent}
    />
  );
}

export function JobSteps({ currentStep, fraction, details }: JobStepsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {STEPS.map((step) => {
        const state = getStepState(step, currentStep);
        return (
          <Row
            key={step}
            title={t(`import.job.steps.${step}.${state}`)}
            titleColor={state === 'pending' ? colors.textSecondary : undefined}
            subtitle={details[step]}
            leading={<StepIndicator state={state} fraction={fraction} />}
          />
        );
      })}
    </RowGroup>
  );
}
