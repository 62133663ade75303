import type { Badge } from '@/components/ui/IconBadge';
import type { FinanceTool } from '@/domain/history/history-entry';

export const FINANCE_TOOL_BADGES: Record<FinanceTool, Badge> = {
  emi: { icon: 'payments', tone: 'primary' },
  loancompare: { icon: 'compare-arrows', tone: 'primary' },
  interest: { icon: 'percent', tone: 'primary' },
  gst: { icon: 'receipt-long', tone: 'tertiary' },
  discount: { icon: 'sell', tone: 'tertiary' },
  pnl: { icon: 'balance', tone: 'tertiary' },
  sip: { icon: 'trending-up', tone: 'success' },
  fdrd: { icon: 'savings', tone: 'success' },
  tax: { icon: 'description', tone: 'success' },
};
