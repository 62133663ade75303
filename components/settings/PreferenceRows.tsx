import { useState } from 'react';
import { useStore } from 'zustand';

import { CurrencyDialog } from '@/components/settings/CurrencyDialog';
import { DecimalsDialog } from '@/components/settings/DecimalsDialog';
import { MenuRow } from '@/components/ui/MenuRow';
import { createOptions } from '@/components/ui/option';
import { OptionDialog } from '@/components/ui/OptionDialog';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useStores } from '@/context/StoresContext';
import { formatPercent } from '@/domain/numbers/format-number';
import { parseRate } from '@/domain/numbers/parse-number';
import { ANGLE_MODE_LABELS, ANGLE_MODES, type Settings } from '@/domain/settings/settings';
import { useUpdateSettings } from '@/hooks/settings/useUpdateSettings';

const ANGLE_OPTIONS = createOptions(ANGLE_MODES, ANGLE_MODE_LABELS);

/** The number and calculator settings, each with the dialog that edits it. */
export function PreferenceRows() {
  const settings = useStore(useStores().settingsStore);
  const updateSettings = useUpdateSettings();
  const [editedKey, setEditedKey] = useState<keyof Settings | null>(null);

  function closeDialog() {
    setEditedKey(null);
  }

  function applyChanges(changes: Partial<Settings>) {
    closeDialog();
    void updateSettings(changes);
  }

  return (
    <>
      <RowGroup>
        <MenuRow
          icon="currency-rupee"
          title="Currency symbol"
          value={settings.currencySymbol}
          onPress={() => setEditedKey('currencySymbol')}
        />
        <MenuRow
          icon="pin"
          title="Decimal places"
          value={String(settings.decimals)}
          onPress={() => setEditedKey('decimals')}
        />
        <MenuRow
          icon="receipt-long"
          title="Default GST rate"
          value={formatPercent(settings.defaultGstPct)}
          onPress={() => setEditedKey('defaultGstPct')}
        />
        <MenuRow
          icon="architecture"
          title="Angle mode"
          value={ANGLE_MODE_LABELS[settings.angleMode]}
          onPress={() => setEditedKey('angleMode')}
        />
        <SwitchRow
          icon="vibration"
          title="Key vibration"
          isOn={settings.isKeyVibrationEnabled}
          onChange={(isKeyVibrationEnabled) => applyChanges({ isKeyVibrationEnabled })}
        />
      </RowGroup>
      {editedKey === 'currencySymbol' && (
        <CurrencyDialog
          symbol={settings.currencySymbol}
          onSubmit={(currencySymbol) => applyChanges({ currencySymbol })}
          onDismiss={closeDialog}
        />
      )}
      {editedKey === 'decimals' && (
        <DecimalsDialog
          onChange={(decimals) => applyChanges({ decimals })}
          onDismiss={closeDialog}
        />
      )}
      {editedKey === 'defaultGstPct' && (
        <PromptDialog
          title="Default GST rate"
          message="Used by the +GST and −GST keys, and to start the GST calculator."
          field={{ label: 'GST rate', suffix: '%', keyboardType: 'decimal-pad' }}
          initialText={String(settings.defaultGstPct)}
          submitLabel="Save"
          parseText={parseRate}
          onSubmit={(defaultGstPct) => applyChanges({ defaultGstPct })}
          onDismiss={closeDialog}
        />
      )}
      {editedKey === 'angleMode' && (
        <OptionDialog
          title="Angle mode"
          message="The scientific calculator starts in this mode."
          options={ANGLE_OPTIONS}
          value={settings.angleMode}
          onChange={(angleMode) => applyChanges({ angleMode })}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
