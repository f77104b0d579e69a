import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import licenseData from '@/assets/licenses.json';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, useBottomInset } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Sheet } from '@/components/ui/Sheet';
import { colors, spacing } from '@/constants/theme';
import type { RootScreenProps } from '@/lib/navigation/routes';

/** License files are wrapped at about 80 columns. Joins each long line to the next, so that they wrap to the screen. */
function unwrapLines(text: string): string {
  return text.replace(/^[ \t]+/gm, '').replace(/^(.{50,})\r?\n(?=\S)/gm, '$1 ');
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

export function LicensesScreen({ navigation }: RootScreenProps<'Licenses'>): ReactElement {
  const paddingBottom = useBottomInset();
  const [sheet, setSheet] = useState({ isVisible: false, title: '', text: '' });
  return (
    <Screen layout="fill" header={<ScreenHeader title="Open-source notices" onBack={navigation.goBack} />}>
      <FlashList
        data={licenseData.packages}
        keyExtractor={({ name }) => name}
        ItemSeparatorComponent={Separator}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item: { name, license, textIndex } }) => (
          <ListRow
            title={name}
            subtitle={license}
            onPress={() => setSheet({ isVisible: true, title: name, text: licenseData.texts[textIndex] ?? license })}
          />
        )}
      />
      <Sheet isVisible={sheet.isVisible} title={sheet.title} onClose={() => setSheet({ ...sheet, isVisible: false })}>
        <AppText variant="secondary" color={colors.textSecondary}>
          {unwrapLines(sheet.text)}
        </AppText>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  separator: { height: StyleSheet.hairlineWidth, marginHorizontal: spacing.lg, backgroundColor: colors.border },
});
