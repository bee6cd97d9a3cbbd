import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { Option } from '../../types/option';
import { Button } from '../Button';
import { CheckboxRow } from '../CheckboxRow';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Shows checkboxes and a Done button. Otherwise a choice closes the sheet. */
  multiple?: boolean;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. A long list gets a search field. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValues,
  multiple,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const searchTerm = search.trim().toLowerCase();
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchTerm),
  );

  function selectValue(value: Value): void {
    onSelect(value);
    if (!multiple) {
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={title}
      scroll={false}
      onClose={onClose}
      footer={multiple && <Button label={t('common.done')} onPress={onClose} />}
    >
      {isSearchable && (
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      )}
      <FlatList
        data={matches}
        keyExtractor={option => String(option.value)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        style={isSearchable && styles.searchableList}
        ListEmptyComponent={<Text color="textMuted">{t('common.noOptions')}</Text>}
        renderItem={({ item }) => (
          <CheckboxRow
            role={multiple ? 'checkbox' : 'radio'}
            label={item.label}
            description={item.description}
            value={selectedValues.includes(item.value)}
            onChange={() => selectValue(item.value)}
          />
        )}
      />
    </Sheet>
  );
}

// A fixed height keeps the search field still while the matches change.
const styles = StyleSheet.create({ searchableList: { height: 440 } });
