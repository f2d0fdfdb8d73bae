import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import type {CardPart} from '@stridekin/core/workout/shareCard';
import {Chip} from '../../components/Chips';
import {ToggleRow} from '../../components/forms/ToggleRow';
import {Heading} from '../../components/Heading';
import {Inline} from '../../components/Inline';
import {PhotoButtons} from '../../components/PhotoButtons';
import {Segments} from '../../components/Segments';
import type {Design} from './design';
import {TemplatePicker} from './TemplatePicker';
import {isOverlay} from './templates';
import {useCardContent} from './useCardContent';

const SHAPES = [
  {value: 'square', label: 'Square'},
  {value: 'tall', label: 'Tall 9:16'},
] as const;

function describeEnds(hidesEnds: boolean, hasLines: boolean): string {
  if (!hidesEnds) {
    return 'This card shows where you started and finished';
  }
  return hasLines
    ? 'Leaves out at least 200\u00a0m around each'
    : 'This route stays so close to them that all of it is hidden';
}

interface DesignControlsProps {
  routed: RoutedWorkout;
  design: Design;
  onChange(changes: Partial<Design>): void;
}

export function DesignControls({
  routed,
  design,
  onChange,
}: DesignControlsProps) {
  const content = useCardContent(routed, design);
  const {shown} = design;
  const hasRoute = routed.route.some(stretch =>
    stretch.some(point => point.lat !== null),
  );
  const parts: {id: CardPart; label: string}[] = [
    ...content.stats,
    {id: 'title', label: 'Title'},
    {id: 'date', label: 'Date'},
  ];
  if (hasRoute) {
    parts.push({id: 'route', label: 'Route'});
  }

  function toggle(part: CardPart) {
    const others = shown.filter(each => each !== part);
    onChange({shown: shown.includes(part) ? others : [...shown, part]});
  }

  return (
    <>
      <TemplatePicker
        content={content}
        design={design}
        onChange={template => onChange({template})}
      />
      {isOverlay(design.template) && (
        <PhotoButtons onPick={photo => onChange({photo})} />
      )}
      <Segments
        isSetting
        label="Shape"
        options={SHAPES}
        value={design.shape}
        onChange={shape => onChange({shape})}
      />
      <Heading title="Show" />
      <Inline wrap role="group" aria-label="What the card shows">
        {parts.map(({id, label}) => (
          <Chip
            key={id}
            role="checkbox"
            label={label}
            icon={shown.includes(id) ? 'check' : 'plus'}
            isChosen={shown.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Inline>
      {hasRoute && shown.includes('route') && (
        <ToggleRow
          title="Hide start and finish"
          detail={describeEnds(design.hidesEnds, content.lines.length > 0)}
          value={design.hidesEnds}
          onChange={hidesEnds => onChange({hidesEnds})}
        />
      )}
    </>
  );
}
