import type {PropsWithChildren} from 'react';
import {useObservable} from '../../../src/hooks/useObservable';
import type {Observable} from '../../../src/tasks/Observable';
import type {Simulator} from '../simulator/Simulator';

export interface SectionProps {
  simulator: Simulator;
}

export function Section({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <details open>
      <summary>{title}</summary>
      <div className="content">{children}</div>
    </details>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly (readonly [value: Value, label: string])[];
}

export function Choice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & {value: Value; onChange(value: Value): void}) {
  return (
    <div className="choice" role="group" aria-label={label}>
      <span>{label}</span>
      {options.map(([option, text]) => (
        <button
          key={text}
          aria-pressed={option === value}
          onClick={() => onChange(option)}>
          {text}
        </button>
      ))}
    </div>
  );
}

/** A `Choice` wired to one of the simulator's switches. */
export function Switch<Value>({
  setting,
  ...choice
}: ChoiceProps<NoInfer<Value>> & {setting: Observable<Value>}) {
  const value = useObservable(setting);
  return <Choice {...choice} value={value} onChange={setting.set} />;
}
