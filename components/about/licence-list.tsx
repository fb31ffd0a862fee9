import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';
import type { Licence } from '@/types/licence';

type LicenceListProps = {
  title: string;
  licences: Licence[];
};

/** Each row opens its licence's text in a sheet. */
export function LicenceList({ title, licences }: LicenceListProps): ReactElement {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  return (
    <>
      <SectionLabel title={title} />
      <CardList>
        {licences.map((licence) => (
          <ListRow
            key={licence.name}
            title={licence.name}
            subtitle={licence.spdxId}
            hasChevron
            onPress={() => setOpenLicence(licence)}
          />
        ))}
      </CardList>
      {openLicence && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <AppText selectable variant="secondary" color="textSecondary" style={styles.text}>
            {openLicence.text}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.xs },
});
