import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';

export function UserBubble({ text }: { text: string }): ReactElement {
  return (
    <View className="max-w-[84%] self-end rounded-[20px] rounded-br-md bg-userBubble px-3.5 py-2.5">
      <AppText selectable variant="input">
        {text}
      </AppText>
    </View>
  );
}
