import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import FormScrollView from '../../../Components/FormScrollView';
import List from '../../../Components/List';
import SectionLabel from '../../../Components/SectionLabel';
import { spacing } from '../../../Theme/tokens';
import { getItemKey, getItemType } from '../../../Utils/sectionItems';
import SectionChips from './SectionChips';

const VIEWABILITY_CONFIG = {
  minimumViewTime: 0,
  itemVisiblePercentThreshold: 20,
};

// Cards that a jump skipped are measured later, which must not move the visible ones.
const SCROLL_ANCHORING = { disabled: false };

const buildQuestionItems = sections =>
  sections.flatMap(({ id: sectionId, title, questions }) => [
    { key: sectionId, type: 'heading', sectionId, title },
    ...questions.map(question => ({
      key: question.id,
      type: question.type,
      sectionId,
      question,
    })),
  ]);

/**
 * The virtualised questions under chips that jump to a section. The list opens at the section or
 * question `initialItemId`. `ref` has `scrollToQuestion(id)`.
 */
const QuestionList = ({
  inspection,
  renderQuestion,
  header,
  initialItemId,
  showProgress = false,
  ref,
}) => {
  const { sections } = inspection;
  const listRef = useRef(null);
  const isJumpingRef = useRef(false);
  const items = useMemo(() => buildQuestionItems(sections), [sections]);
  const [activeSectionId, setActiveSectionId] = useState(sections[0].id);
  const hasChips = sections.length > 1;

  const scrollToItem = async key => {
    const index = items.findIndex(item => item.key === key);
    setActiveSectionId(items[index].sectionId);
    isJumpingRef.current = true;
    // The scroll view adjusts its offset while the keyboard closes, which would undo the jump.
    await KeyboardController.dismiss();
    await listRef.current?.scrollToIndex({ index, animated: false });
    isJumpingRef.current = false;
  };

  useImperativeHandle(ref, () => ({ scrollToQuestion: scrollToItem }));

  const handleViewableItemsChanged = ({ viewableItems: [topmost] }) => {
    // A short last section cannot reach the top, so a jump keeps the chip that was pressed.
    if (topmost && !isJumpingRef.current) {
      setActiveSectionId(topmost.item.sectionId);
    }
  };

  return (
    <>
      {hasChips && (
        <SectionChips
          inspection={inspection}
          showProgress={showProgress}
          value={activeSectionId}
          onChange={scrollToItem}
        />
      )}
      <List
        ref={listRef}
        canRefresh={false}
        dismissesKeyboard={false}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={({ item }) =>
          item.question ? (
            renderQuestion(item.question)
          ) : (
            <SectionLabel>{item.title}</SectionLabel>
          )
        }
        renderScrollComponent={FormScrollView}
        disableScrollOnKeyboardHide
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={header}
        onLoad={initialItemId && (() => scrollToItem(initialItemId))}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        contentContainerStyle={!hasChips && styles.belowHeader}
      />
    </>
  );
};

const styles = StyleSheet.create({
  belowHeader: { paddingTop: spacing.gap },
});

export default QuestionList;
