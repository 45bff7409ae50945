type SelectFieldProps<Value extends string> = {
  label: string;
  options: readonly Value[];
  /** Without `value`, the field keeps its own selection. */
  value?: Value;
  onChange: (value: Value) => void;
};

export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  const { label, options, value, onChange } = props;
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

type CheckboxFieldProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function CheckboxField({ label, isChecked, onChange }: CheckboxFieldProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

type PresetButtonsProps<Preset> = {
  presets: Record<string, Preset>;
  onClick: (preset: Preset) => void;
};

export function PresetButtons<Preset>({ presets, onClick }: PresetButtonsProps<Preset>) {
  return (
    <div className="buttons">
      {Object.entries(presets).map(([name, preset]) => (
        <button key={name} type="button" onClick={() => onClick(preset)}>
          {name}
        </button>
      ))}
    </div>
  );
}
