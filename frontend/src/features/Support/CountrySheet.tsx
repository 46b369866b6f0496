import { ListGroup } from '../../components/ListGroup';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { SUPPORT_COUNTRIES } from '../../domain/support';

interface CountrySheetProps {
  isOpen: boolean;
  selectedCode: string;
  onSelect: (code: string) => void;
  onClose: () => void;
}

export function CountrySheet({ isOpen, selectedCode, onSelect, onClose }: CountrySheetProps) {
  return (
    <Sheet isOpen={isOpen} title="Where are you?" onClose={onClose}>
      <Stack role="radiogroup" aria-label="Country">
        <ListGroup>
          {SUPPORT_COUNTRIES.map(({ code, name }) => (
            <RadioRow
              key={code}
              label={name}
              isSelected={code === selectedCode}
              onSelect={() => {
                onSelect(code);
                onClose();
              }}
            />
          ))}
        </ListGroup>
      </Stack>
    </Sheet>
  );
}
