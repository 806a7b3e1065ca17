import { html, nothing } from 'lit-html';
import { getControlId } from '../Editor';

// The sprite is built into the same directory as this bundle.
const ICON_SPRITE_URL = new URL('icons.svg', import.meta.url).pathname;

export const formatCount = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const renderIcon = name =>
  html`<svg class="icon" aria-hidden="true">
    <use href="${ICON_SPRITE_URL}#${name}" />
  </svg>`;

export const renderTag = (label, tone = 'neutral', iconName) =>
  html`<span class="tag tone-${tone}"
    >${iconName && renderIcon(iconName)}${label}</span
  >`;

export const renderButton = ({
  id,
  label,
  variant = 'secondary',
  iconName,
  isSmall,
  onClick,
}) =>
  html`<button
    type="button"
    id=${id ?? nothing}
    class="button button-${variant} ${isSmall ? 'button-small' : ''}"
    @click=${onClick}
  >
    ${iconName && renderIcon(iconName)}${label}
  </button>`;

/** Uses `aria-disabled`, because a button that becomes `disabled` loses the keyboard focus. */
export const renderIconButton = ({
  id,
  label,
  iconName,
  isDisabled = false,
  onClick,
}) =>
  html`<button
    type="button"
    id=${id ?? nothing}
    class="icon-button"
    aria-label=${label}
    title=${label}
    aria-disabled=${isDisabled}
    @click=${isDisabled ? nothing : onClick}
  >
    ${renderIcon(iconName)}
  </button>`;

export const renderShiftButtons = ({ node, noun, isFirst, isLast, onShift }) =>
  [
    { direction: 'up', offset: -1, isDisabled: isFirst },
    { direction: 'down', offset: 1, isDisabled: isLast },
  ].map(({ direction, offset, isDisabled }) =>
    renderIconButton({
      id: getControlId(node, direction),
      label: `Move ${noun} ${direction}`,
      iconName: `arrow-${direction}`,
      isDisabled,
      onClick: () => onShift(offset, direction),
    }),
  );

export const renderError = (node, fieldName) =>
  node.errors[fieldName] &&
  html`<p class="field-error" id="${getControlId(node, fieldName)}-error">
    ${renderIcon('alert-circle')}${node.errors[fieldName]}
  </p>`;

export const getErrorId = (node, fieldName) =>
  node.errors[fieldName] ? `${getControlId(node, fieldName)}-error` : nothing;

export const renderTextField = ({
  node,
  fieldName,
  label,
  placeholder,
  isLabelHidden,
  onInput,
}) =>
  html`<div class="field">
    <label
      class=${isLabelHidden ? 'visually-hidden' : 'field-label'}
      for=${getControlId(node, fieldName)}
      >${label}</label
    >
    <input
      class="input"
      id=${getControlId(node, fieldName)}
      autocomplete="off"
      placeholder=${placeholder ?? nothing}
      aria-invalid=${fieldName in node.errors}
      aria-describedby=${getErrorId(node, fieldName)}
      .value=${node[fieldName]}
      @input=${event => onInput(event.target.value)}
    />
    ${renderError(node, fieldName)}
  </div>`;
