import { useIsFocused } from '@react-navigation/native';
import type { Visibility } from '@tableside/core/api';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../../../components/Card';
import { layout } from '../../../../components/layout';
import type { EditableMenu } from '../../../../services/menu-editor';
import { GuestPreview } from '../../../guest/GuestPreview';
import { LanguagePill } from '../LanguagePill';
import { PickerPill } from '../PickerPill';
import { previewTimeText } from '../clock-texts';
import { PreviewTimeDialog } from './PreviewTimeDialog';

export interface PreviewProps {
  menu: EditableMenu;
  visibility: Visibility | undefined;
  /** A time on the restaurant's clock; without one, the preview follows the clock. */
  local: string | undefined;
  onLocalChange: (local: string | undefined) => void;
}

interface Props extends PreviewProps {
  title?: ReactNode;
  frameStyle: StyleProp<ViewStyle>;
}

export function Preview({
  menu,
  visibility,
  local,
  onLocalChange,
  title,
  frameStyle,
}: Props) {
  const focused = useIsFocused();
  const [wanted, setWanted] = useState<string>();
  const [pickingTime, setPickingTime] = useState(false);
  const offered = menu.languages.filter(({ enabled }) => enabled);
  const lang =
    offered.find(({ code }) => code === wanted)?.code ??
    menu.restaurant.defaultLang;

  return (
    <>
      <View style={layout.wrap}>
        {title}
        <PickerPill
          label="Preview time"
          value={previewTimeText(local)}
          onPress={() => setPickingTime(true)}
        />
        <LanguagePill
          label="Preview language"
          languages={offered}
          lang={lang}
          onChange={setWanted}
        />
      </View>
      <Card flush testID="guest-preview" style={frameStyle}>
        {focused && (
          <GuestPreview
            at={local && visibility?.at}
            lang={lang}
            onLangChange={setWanted}
          />
        )}
      </Card>
      {pickingTime && visibility && (
        <PreviewTimeDialog
          shown={visibility}
          slots={menu.timeSlots}
          onChange={onLocalChange}
          onClose={() => setPickingTime(false)}
        />
      )}
    </>
  );
}
