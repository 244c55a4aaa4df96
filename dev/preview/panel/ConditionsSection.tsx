import type {ReactElement} from 'react';
import {DEFAULT_FREE_BYTES, type Device} from '../device';

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  options: Record<string, Value>;
  onChange(value: Value): void;
}

const Choice = <Value,>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>): ReactElement => {
  const optionLabels = Object.keys(options);
  return (
    <label className="row">
      <span>{label}</span>
      <select
        aria-label={label}
        value={optionLabels.find(optionLabel => options[optionLabel] === value)}
        onChange={event => onChange(options[event.target.value])}>
        {optionLabels.map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
};

const readPickedFile = async (file: File) => ({
  name: file.name,
  base64: new Uint8Array(await file.arrayBuffer()).toBase64(),
});

interface ConditionsSectionProps {
  device: Device;
}

export const ConditionsSection = ({
  device,
}: ConditionsSectionProps): ReactElement => {
  const {conditions, network, standIns} = device;
  const {cloudDrive, filePicker, notifications, photoLibrary} = standIns;

  const pickFiles = async (files: FileList | null) => {
    filePicker.nextFiles = await Promise.all(
      [...(files ?? [])].map(readPickedFile),
    );
  };

  return (
    <section>
      <h2>Phone</h2>
      <Choice
        label="Network"
        value={network.selectedType}
        options={
          {'Wi-Fi': 'wifi', Cellular: 'cellular', Offline: 'none'} as const
        }
        onChange={networkType => network.selectType(networkType)}
      />
      <Choice
        label="Photos access"
        value={photoLibrary.isPermissionGranted}
        options={{Allowed: true, Denied: false}}
        onChange={isGranted => (photoLibrary.isPermissionGranted = isGranted)}
      />
      <Choice
        label="Notifications"
        value={notifications.permission}
        options={
          {
            'Not asked': 'undetermined',
            Allowed: 'granted',
            Denied: 'denied',
          } as const
        }
        onChange={permission => (notifications.permission = permission)}
      />
      <Choice
        label="Cloud storage"
        value={cloudDrive.isAvailable}
        options={{Available: true, Unavailable: false}}
        onChange={isAvailable => (cloudDrive.isAvailable = isAvailable)}
      />
      <Choice
        label="Free space"
        value={conditions.freeBytes}
        options={{'48 GB': DEFAULT_FREE_BYTES, '50 kB': 50e3}}
        onChange={freeBytes => (conditions.freeBytes = freeBytes)}
      />
      <label className="row">
        <span>File that the app's picker returns</span>
        <input
          type="file"
          multiple
          onChange={event => pickFiles(event.target.files)}
        />
      </label>
    </section>
  );
};
