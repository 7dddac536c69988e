/** @jsxImportSource preact */
import {usePage} from '../hooks/usePage';
import {fill} from '../wording';
import {Icon} from './Icon';
import {StepTitle} from './StepTitle';

const STAGES = [1, 2, 3];

type Props = {title: string; stage?: number; onBack?: () => void};

export function StepHeader({title, stage, onBack}: Props) {
  const {texts} = usePage();
  return (
    <div class={onBack ? 'step-header later' : 'step-header'}>
      {onBack && (
        <button class="round" aria-label={texts.back} onClick={onBack}>
          <Icon name="left" />
        </button>
      )}
      <StepTitle>{title}</StepTitle>
      {stage && (
        <div
          class="dots"
          role="img"
          aria-label={fill(texts.progress, {
            step: stage,
            count: STAGES.length,
          })}>
          {STAGES.map(each => (
            <i key={each} class={each === stage ? 'now' : undefined} />
          ))}
        </div>
      )}
    </div>
  );
}
