import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import type { AgendaKind } from '@core/scheduling/agenda';

export function KindDot({ kind }: { kind: AgendaKind }): ReactElement {
  return (
    <View className="h-[5px] w-[5px] rounded-full" style={{ backgroundColor: COLORS[kind] }} />
  );
}
