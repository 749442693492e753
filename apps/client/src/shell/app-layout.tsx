import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, useWide } from '#/ui/theme';
import { MemberGate } from './member-gate';
import { Sidebar } from './sidebar';

export function AppLayout(): ReactNode {
  const colors = useColors();
  const isWide = useWide();
  return (
    <MemberGate>
      <View style={{ flex: 1, flexDirection: 'row', backgroundColor: colors.ground }}>
        {isWide && <Sidebar />}
        <View style={{ flex: 1, minWidth: 0 }}>
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }} />
        </View>
      </View>
    </MemberGate>
  );
}
