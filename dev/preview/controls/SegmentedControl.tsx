// A choice among a few options, as a row of radio buttons.

import { useId } from 'react';

interface SegmentedControlProps<Value extends string> {
  label: string;
  isLabelHidden?: boolean;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const groupName = useId();
  return (
    <div className="field" role="radiogroup" aria-label={label}>
      {!isLabelHidden && <span>{label}</span>}
      <div className="segments">
        {(Object.keys(options) as Value[]).map(option => (
          <label key={option}>
            <input
              type="radio"
              name={groupName}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {options[option]}
          </label>
        ))}
      </div>
    </div>
  );
}
