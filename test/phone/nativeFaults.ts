import {readFileSync} from 'node:fs';
import {StyleSheet} from 'react-native';

const ANDROID_SOURCE = readFileSync(
  'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/uimanager/ReactAccessibilityDelegate.kt',
  'utf8',
);
const [, ROLE_LIST] = /enum class Role \{([^;]+);/.exec(ANDROID_SOURCE);
const ANDROID_ROLES = ROLE_LIST.toLowerCase().match(/\w+/g);

const HOLDS_TEXT = /Text|TSpan/;

function* faultsOf({type, props, children}) {
  if (props.role && !ANDROID_ROLES.includes(props.role)) {
    yield `Android has no role "${props.role}"`;
  }
  if (!Number.isInteger(props['aria-valuenow'] ?? 0)) {
    yield 'Fabric takes only whole numbers as an accessibility value';
  }
  for (const [name, value] of Object.entries(
    StyleSheet.flatten(props.style) ?? {},
  )) {
    if (Number.isNaN(value) || (name === 'fontSize' && value <= 0)) {
      yield `${type} has ${name} ${value}`;
    }
  }
  if (/NaN|Infinity/.test(props.d)) {
    yield 'a path has a coordinate that is no number';
  }
  for (const child of children ?? []) {
    if (typeof child !== 'string') {
      yield* faultsOf(child);
    } else if (!HOLDS_TEXT.test(type)) {
      yield `"${child}" is outside a Text`;
    }
  }
}

/** What a browser forgives in a rendered tree, and a phone does not. */
export const nativeFaults = tree =>
  [tree].flat().flatMap(root => [...faultsOf(root)]);
