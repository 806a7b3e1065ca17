import { useState } from 'react';
import { StyleSheet } from 'react-native';
import List from '../../Components/List';
import ListRow from '../../Components/ListRow';
import Screen from '../../Components/Screen';
import SearchPill from '../../Components/SearchPill';
import SectionLabel from '../../Components/SectionLabel';
import { matchesSearch } from '../../Domain/search';
import { useListTemplatesQuery } from '../../Store/templateEndpoints';
import { spacing } from '../../Theme/tokens';
import { formatCount } from '../../Utils/formatNumber';
import {
  buildSectionItems,
  getItemKey,
  getItemType,
} from '../../Utils/sectionItems';
import useSyncPrompt from './Pickers/useSyncPrompt';

const RECENT_TEMPLATE_COUNT = 3;

const buildTemplateItems = (templates, searchText) => {
  if (searchText.trim()) {
    const matches = templates.filter(({ name }) =>
      matchesSearch(name, searchText),
    );
    return buildSectionItems('Results', 'template', matches);
  }
  const recentTemplates = templates
    .filter(template => template.lastUsedAt)
    .sort(
      (first, second) =>
        Date.parse(second.lastUsedAt) - Date.parse(first.lastUsedAt),
    )
    .slice(0, RECENT_TEMPLATE_COUNT);
  return [
    ...buildSectionItems('Recently used', 'template', recentTemplates),
    ...buildSectionItems('All templates', 'template', templates),
  ];
};

const TemplatePickerScreen = ({ navigation }) => {
  const [searchText, setSearchText] = useState('');
  const { data: templates, error, refetch } = useListTemplatesQuery();
  const syncPrompt = useSyncPrompt('templates', 'document-text-outline');

  const renderItem = ({ item }) => {
    if (item.type === 'heading') {
      return <SectionLabel>{item.title}</SectionLabel>;
    }
    const { id, name, sectionCount, questionCount } = item.record;
    return (
      <ListRow
        icon="document-text-outline"
        title={name}
        subtitle={`${formatCount(sectionCount, 'section')} · ${formatCount(questionCount, 'question')}`}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onPress={() => navigation.navigate('AccountPicker', { templateId: id })}
        style={item.isLast && styles.lastRow}
      />
    );
  };

  return (
    <Screen
      title="Choose a template"
      subtitle="Step 1 of 2"
      back="close"
      headerContent={
        <SearchPill
          placeholder="Search templates"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <List
        data={templates && buildTemplateItems(templates, searchText)}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        error={error}
        onRetry={refetch}
        empty={syncPrompt}
        searchText={searchText}
        onClearSearch={() => setSearchText('')}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { paddingTop: spacing.gap },
  lastRow: { marginBottom: spacing.gap },
});

export default TemplatePickerScreen;
