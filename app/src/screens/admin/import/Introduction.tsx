import { colors, sizes } from '@tableside/design';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Languages from 'lucide-react-native/icons/languages';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Store from 'lucide-react-native/icons/store';
import Upload from 'lucide-react-native/icons/upload';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row, Rows } from '../../../components/Row';
import { Empty } from '../../../components/States';

const HINTS = [
  [
    Columns3,
    'A name and a price are enough',
    'Add categories, descriptions, sizes, allergens and diet tags if you have them.',
  ],
  [
    Store,
    'Square and Loyverse exports work as they are',
    'Variations become a choice that guests make.',
  ],
  [
    Languages,
    'A column for each language',
    'Head them like name_es or Description (French).',
  ],
  [
    RefreshCw,
    'Import again to update',
    'Dishes are matched by name and category, and none is ever deleted.',
  ],
] as const;

export function Introduction({ onPick }: { onPick: () => void }) {
  return (
    <>
      <Card flush>
        <Empty
          icon={FileSpreadsheet}
          title="Bring the menu that you already have"
          message="Choose an Excel (.xlsx), CSV or TSV file. You will see every dish before anything changes."
        >
          <Button
            size="large"
            icon={Upload}
            label="Choose a file"
            onPress={onPick}
          />
        </Empty>
      </Card>
      <Rows>
        {HINTS.map(([Icon, title, detail]) => (
          <Row
            key={title}
            title={title}
            detail={detail}
            leading={<Icon size={sizes.icon} color={colors.green} />}
          />
        ))}
      </Rows>
    </>
  );
}
