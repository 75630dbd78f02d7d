import type { ImportReport } from '@tableside/core/api';
import { colors, sizes, space, widths } from '@tableside/design';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chip';
import { layout, useIsWide } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useErrorText } from '../../../locales/error-text';
import { isFinalRefusal } from '../../../services/api-error';
import type { MenuUpload } from '../../../services/menu-files';
import { ColumnList } from './ColumnList';
import { DishList } from './DishList';
import { Outcome } from './Outcome';
import { ProblemList } from './ProblemList';
import { Progress } from './Progress';
import { ReadingSettings } from './ReadingSettings';
import type { MenuImport } from './use-menu-import';

const PARTS = [
  { value: 'dishes', label: 'Dishes' },
  { value: 'columns', label: 'Columns' },
] as const;

interface Props {
  flow: MenuImport;
  upload: MenuUpload;
}

export function ImportPreview({ flow, upload }: Props) {
  const { report, preview, pick, choose } = flow;
  const errorText = useErrorText();
  return (
    <>
      <Card>
        <View style={layout.row}>
          <FileSpreadsheet size={sizes.icon} color={colors.green} />
          <Text weight="semibold" numberOfLines={2} style={layout.fill}>
            {upload.file.name}
          </Text>
          <Button look="plain" label="Change file" onPress={pick} />
        </View>
        {report && <Outcome report={report} />}
        {!report && preview.isPending && (
          <Progress sent={preview.sent} then="Reading the file…" />
        )}
      </Card>
      {!report && preview.error && (
        <Notice
          kind="error"
          title={errorText(preview.error)}
          action={
            isFinalRefusal(preview.error)
              ? { label: 'Choose another file', onPress: pick }
              : { label: 'Try again', onPress: () => choose({}) }
          }
        />
      )}
      {report && <Details {...{ flow, upload, report }} />}
    </>
  );
}

function Details({ flow, upload, report }: Props & { report: ImportReport }) {
  const wide = useIsWide();
  // With no dishes to show, the columns are what needs attention.
  const [part, setPart] = useState(
    report.dishes.length > 0 ? 'dishes' : 'columns',
  );
  const settings = { report, choices: upload.choices, onChoose: flow.choose };
  const problems = <ProblemList problems={report.problems} />;
  const dishes = <DishList dishes={report.dishes} />;
  const columns = (
    <>
      <ReadingSettings {...settings} />
      <ColumnList {...settings} />
    </>
  );

  if (!wide)
    return (
      <>
        {problems}
        <Chips label="Show" options={PARTS} selected={part} onPress={setPart} />
        {part === 'dishes' ? dishes : columns}
      </>
    );
  return (
    <View style={styles.split}>
      <View style={[layout.stack, styles.aside]}>{columns}</View>
      <View style={[layout.stack, layout.fill]}>
        {problems}
        {dishes}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  aside: { width: '40%', maxWidth: widths.form },
});
