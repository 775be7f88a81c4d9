import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { PASS_TOUCHES } from '../look/touches.js';

const DOUBLE_TAP_MS = 600;
// How far a gloved thumb strays between two taps.
const REACH = 40;

const TapShieldContext = createContext(null);

function createShield(page, setArea) {
  let lastTap = null;
  let timer = null;

  function coverLastTap() {
    const { pageX, pageY, time = 0 } = lastTap ?? {};
    const remainingMs = time + DOUBLE_TAP_MS - Date.now();
    if (remainingMs > 0 && remainingMs <= DOUBLE_TAP_MS) {
      page.current?.measureInWindow((x, y) => {
        setArea({ left: pageX - x - REACH, top: pageY - y - REACH });
        clearTimeout(timer);
        timer = setTimeout(() => setArea(null), remainingMs);
      });
    }
  }

  return {
    coverLastTap,
    tapped(control, { pageX, pageY }) {
      lastTap = { control, pageX, pageY, time: Date.now() };
    },
    removed(control) {
      if (control === lastTap?.control) {
        coverLastTap();
      }
    },
  };
}

// When a tap changes the screen or removes its own control, the second tap of a double tap would
// land on whatever is there by then. This covers that spot for a moment, and the rest stays usable.
export default function TapShieldProvider({ children }) {
  const navigation = useNavigation();
  const page = useRef(null);
  const [area, setArea] = useState(null);
  const [shield] = useState(() => createShield(page, setArea));
  useEffect(
    () => navigation.addListener('state', shield.coverLastTap),
    [navigation, shield],
  );
  return (
    <TapShieldContext value={shield}>
      {children}
      <View
        ref={page}
        collapsable={false}
        style={[StyleSheet.absoluteFill, PASS_TOUCHES]}
      >
        {area && <View collapsable={false} style={[styles.cover, area]} />}
      </View>
    </TapShieldContext>
  );
}

// Gives a control the function to call with each press's event.
export function useTapShield() {
  const shield = useContext(TapShieldContext);
  const control = useRef(null);
  useLayoutEffect(() => () => shield?.removed(control), [shield]);
  // A key or a screen reader presses at no particular spot.
  return event =>
    event?.nativeEvent?.pageX && shield?.tapped(control, event.nativeEvent);
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
