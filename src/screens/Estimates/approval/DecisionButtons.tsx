import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceButtons } from '../../../components';
import { getLineTitle, type DescribedLine } from '../lines/lineText';
import type { Decision, LineDecisions } from './useLineDecisions';

interface DecisionButtonsProps<Line> {
  line: Line;
  decisions: LineDecisions<Line>;
}

export function DecisionButtons<Line extends DescribedLine>({
  line,
  decisions,
}: DecisionButtonsProps<Line>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceButtons<Decision>
      accessibilityLabel={getLineTitle(line)}
      options={[
        { value: 'declined', label: t('estimates.approval.decline'), icon: 'close', tone: 'red' },
        {
          value: 'approved',
          label: t('estimates.approval.approve'),
          icon: 'checkmark',
          tone: 'green',
        },
      ]}
      value={decisions.getDecision(line)}
      onChange={decision => decisions.setDecision(line, decision)}
    />
  );
}
