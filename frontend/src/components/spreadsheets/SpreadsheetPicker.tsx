import { checkImportSize, MAX_IMPORT_ROWS, plural, problemOf, type Output } from '@dormer/domain';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import type { LocalFile } from '../../services/files/localFile';
import { pickDocuments } from '../../services/files/pickFiles';
import { uploadFile } from '../../services/files/uploadFile';
import { useServices } from '../../services/services';
import { radius, space, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';
import { WindowDrop } from '../uploads/WindowDrop';

export function SpreadsheetPicker({ onRead }: { onRead(file: Output<'startImport'>): void }) {
  const styles = useStyles();
  const palette = usePalette();
  const { api } = useServices();
  const { can } = usePermissions();
  const perform = usePerform();
  const [{ reading, problem }, setStatus] = useState<{ reading?: string; problem?: string }>({});

  const disabled = !!reading || !can('startImport');

  async function take(chosen: Promise<LocalFile[]>) {
    try {
      const [file, another] = await chosen;
      if (!file) return;
      if (another) return setStatus({ problem: 'Import one file at a time.' });
      checkImportSize(file.bytes);
      setStatus({ reading: file.name });
      onRead(await perform('startImport', { fileKey: await uploadFile(api, file) }));
    } catch (error) {
      setStatus({ problem: problemOf(error).message });
    }
  }

  return (
    <Page>
      <Section title="Bring in your clients and orders" icon="file-table-outline">
        <Touchable
          disabled={disabled}
          onPress={() => void take(pickDocuments({ multiple: false }))}
          style={styles.picker}
        >
          {reading ? (
            <ActivityIndicator size={48} aria-label="Working" />
          ) : (
            <Icon name="tray-arrow-up" size={48} color={palette.primary} />
          )}
          <Txt kind="cardTitle" style={styles.centre}>
            {reading ? `Reading ${reading}` : 'Choose a spreadsheet'}
          </Txt>
          <Txt kind="small" muted style={styles.centre}>
            CSV, TSV or Excel (.xlsx), up to {plural(MAX_IMPORT_ROWS, 'row')}
          </Txt>
        </Touchable>
        {!disabled && <WindowDrop label="Drop to preview" onDrop={(files) => void take(files)} />}
        {problem && <Notice tone="danger">{problem}</Notice>}
      </Section>
      <Section title="Good to know" icon="lightbulb-outline" rows>
        <Row
          icon="auto-fix"
          title="No tidying needed"
          subtitle="Use the export from Aryeo, QuickBooks, Square, Acuity, HoneyBook, Google Contacts or Outlook, or a sheet of your own."
        />
        <Row
          icon="format-list-checks"
          title="What a row needs"
          subtitle="A name and an e-mail address. An order also needs the property’s address and a date."
        />
        <Row
          icon="eye-outline"
          title="You see it first"
          subtitle="Nothing is added until you confirm, and nobody is e-mailed. The same file twice adds nothing."
        />
      </Section>
    </Page>
  );
}

const useStyles = themedStyles((palette) => ({
  picker: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.section,
    borderColor: palette.primary,
    backgroundColor: palette.page,
  },
  centre: { textAlign: 'center', maxWidth: '100%' },
}));
