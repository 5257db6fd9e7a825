import { useState } from 'react';
import type { PricedLine } from '../../../utils';

export type Decision = 'approved' | 'declined';

export interface LineDecisions<Line> {
  getDecision(line: Line): Decision | null;
  setDecision(line: Line, decision: Decision): void;
  approveAll(): void;
  approvedLines: Line[];
  undecidedCount: number;
  hasDecision: boolean;
}

/** The answer being given. It starts with no line chosen. */
export function useLineDecisions<Line extends PricedLine & { id: string }>(
  lines: Line[],
): LineDecisions<Line> {
  const [decisions, setDecisions] = useState<Record<string, Decision>>({});
  const undecidedCount = lines.filter(line => !decisions[line.id]).length;
  return {
    getDecision: line => decisions[line.id] ?? null,
    setDecision: (line, decision) => setDecisions(current => ({ ...current, [line.id]: decision })),
    approveAll: () => setDecisions(Object.fromEntries(lines.map(line => [line.id, 'approved']))),
    approvedLines: lines.filter(line => decisions[line.id] === 'approved'),
    undecidedCount,
    hasDecision: undecidedCount < lines.length,
  };
}
