import { OptionList, type OptionListProps } from "./OptionList";
import { Sheet } from "./Sheet";

type OptionSheetProps<Value extends string> = OptionListProps<Value> & {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Also called just before `onSelect`. */
  onClose: () => void;
};

export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>) {
  const { isOpen, title, message, options, selectedValue, onSelect, onClose } = props;

  function handleSelect(value: Value) {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet isOpen={isOpen} title={title} message={message} onClose={onClose}>
      <OptionList options={options} selectedValue={selectedValue} onSelect={handleSelect} />
    </Sheet>
  );
}
