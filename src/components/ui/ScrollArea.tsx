import { createContext, type PropsWithChildren, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';

const FIELD_MARGIN = 12;

/** A text field reports its view on focus, and null on blur. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

interface ScrollAreaProps extends PropsWithChildren {
  className?: string;
  contentClassName?: string;
  onOverflowChange?(isOverflowing: boolean): void;
}

/** A vertical scroll view that keeps the focused field visible when the keyboard shrinks it. */
export function ScrollArea({
  className = 'flex-1',
  contentClassName = '',
  onOverflowChange,
  children,
}: ScrollAreaProps) {
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null);
  const focusedField = useRef<View | null>(null);
  const metrics = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });

  const revealField = useCallback((field: View | null) => {
    focusedField.current = field;
    if (!field || !contentView.current) return;

    field.measureLayout(contentView.current, (_left, top, _width, height) => {
      const { offset, viewportHeight } = metrics.current;
      const minOffset = top + height + FIELD_MARGIN - viewportHeight;
      const y = Math.max(0, Math.min(top - FIELD_MARGIN, Math.max(offset, minOffset)));
      if (y !== offset) scrollView.current?.scrollTo({ y, animated: false });
    });
  }, []);

  function handleResize(changes: { viewportHeight: number } | { contentHeight: number }): void {
    const { viewportHeight, contentHeight } = Object.assign(metrics.current, changes);
    onOverflowChange?.(Math.round(contentHeight - viewportHeight) > 0);
    revealField(focusedField.current);
  }

  return (
    <ScrollView
      ref={scrollView}
      className={className}
      contentContainerClassName="grow"
      // Lets a hardware keyboard scroll content that has no controls.
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (metrics.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => handleResize({ viewportHeight: nativeEvent.layout.height })}
      onContentSizeChange={(_width, contentHeight) => handleResize({ contentHeight })}
    >
      <View ref={contentView} className={`grow ${contentClassName}`}>
        <FocusedFieldContext value={revealField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
