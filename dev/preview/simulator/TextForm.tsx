// One text field with a submit button.

import { useId, useState } from 'react';

interface TextFormProps {
  label: string;
  placeholder: string;
  initialText?: string;
  suggestions?: string[];
  submitLabel: string;
  onSubmit: (text: string) => void;
}

export function TextForm({
  label,
  placeholder,
  initialText = '',
  suggestions = [],
  submitLabel,
  onSubmit,
}: TextFormProps) {
  const [text, setText] = useState(initialText);
  const listId = useId();
  return (
    <form className="field-row" action={() => onSubmit(text.trim())}>
      <input
        className="input"
        aria-label={label}
        placeholder={placeholder}
        list={listId}
        required
        spellCheck={false}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <datalist id={listId}>
        {suggestions.map(suggestion => (
          <option key={suggestion} value={suggestion} />
        ))}
      </datalist>
      <button className="button">{submitLabel}</button>
    </form>
  );
}
