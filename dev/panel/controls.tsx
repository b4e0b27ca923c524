import type { ReactNode } from 'react';

export function Card({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="card" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  options: readonly (readonly [value: Value, label: string])[];
  onChange: (value: Value) => void;
}

export function Choice<Value>({ label, value, options, onChange }: ChoiceProps<Value>) {
  return (
    <div className="row">
      <span>{label}</span>
      <div className="choice" role="radiogroup" aria-label={label}>
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            role="radio"
            aria-checked={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}

const ON_OFF_OPTIONS = [
  [true, 'On'],
  [false, 'Off'],
] as const;

export function Toggle(props: Omit<ChoiceProps<boolean>, 'options'>) {
  return <Choice options={ON_OFF_OPTIONS} {...props} />;
}
