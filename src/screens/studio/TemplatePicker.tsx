import type {CardContent} from '@stridekin/core/workout/shareCard';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Inline} from '../../components/Inline';
import {Segments} from '../../components/Segments';
import {Tappable} from '../../components/Tappable';
import {useSize} from '../../hooks/useSize';
import {colors, radius, space} from '../../theme';
import type {Design} from './design';
import {ShareCard} from './ShareCard';
import {
  CARDS,
  isOverlay,
  OVERLAYS,
  TEMPLATES,
  type TemplateId,
} from './templates';

const BORDER = 3;
const KINDS = [
  {value: CARDS[0], label: 'Card'},
  {value: OVERLAYS[0], label: 'Photo overlay'},
];

interface TemplatePickerProps {
  content: CardContent;
  design: Design;
  onChange(template: TemplateId): void;
}

export function TemplatePicker({
  content,
  design,
  onChange,
}: TemplatePickerProps) {
  const {width, onLayout} = useSize();
  const side = (width + space.s) / CARDS.length - space.s - 2 * BORDER;
  const templates = isOverlay(design.template) ? OVERLAYS : CARDS;

  function renderThumbnail(template: TemplateId) {
    const isChosen = template === design.template;
    return (
      <Tappable
        key={template}
        role="radio"
        aria-checked={isChosen}
        onPress={() => onChange(template)}>
        <View style={[styles.thumbnail, isChosen && styles.chosen]}>
          <ShareCard
            content={content}
            design={{...design, template, shape: 'square'}}
            width={side}
          />
        </View>
        <AppText variant={isChosen ? 'label' : 'caption'} center>
          {TEMPLATES[template].name}
        </AppText>
      </Tappable>
    );
  }

  return (
    <>
      <Segments
        isSetting
        label="Kind of picture"
        options={KINDS}
        value={templates[0]}
        onChange={onChange}
      />
      <Inline
        role="radiogroup"
        aria-label="Template"
        onLayout={onLayout}
        style={styles.row}>
        {width > 0 && templates.map(renderThumbnail)}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', justifyContent: 'center'},
  thumbnail: {
    overflow: 'hidden',
    borderWidth: BORDER,
    borderColor: colors.white,
    borderRadius: radius.card,
    backgroundColor: colors.muted,
  },
  chosen: {borderColor: colors.amber},
});
