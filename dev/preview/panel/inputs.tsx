/** A labelled boolean of the simulation. */
export interface ToggleProps {
  label: string;
  isOn: boolean;
  setIsOn: (isOn: boolean) => void;
}

export const ToggleList = ({toggles}: {toggles: ToggleProps[]}) => (
  <div className="controls">
    {toggles.map(({label, isOn, setIsOn}) => (
      <label key={label}>
        <input
          type="checkbox"
          checked={isOn}
          onChange={event => setIsOn(event.target.checked)}
        />
        {label}
      </label>
    ))}
  </div>
);

export const ButtonList = ({
  actions,
}: {
  actions: Record<string, () => unknown>;
}) => (
  <div className="controls">
    {Object.entries(actions).map(([label, runAction]) => (
      <button key={label} onClick={() => void runAction()}>
        {label}
      </button>
    ))}
  </div>
);

interface SelectProps<Value> {
  label: string;
  options: readonly Value[];
  onSelect: (value: Value) => void;
}

export const Select = <Value extends string | number>({
  label,
  options,
  onSelect,
}: SelectProps<Value>) => (
  <label>
    {label}
    <select
      onChange={({target}) => {
        const option = options[target.selectedIndex];
        if (option !== undefined) {
          onSelect(option);
        }
      }}>
      {options.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);
