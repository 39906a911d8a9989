import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import markImage from '../../../assets/images/mark-white.png';
import { CATEGORY_STYLES } from '../../constants/categories';
import { BRAND_GRADIENT, SHADOWS } from '../../constants/theme';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';

const ORBIT_CATEGORIES = ['shopping', 'moving', 'advice', 'tech', 'handyman'];

function getSquareStyle(side) {
  return { width: side, height: side };
}

function getOrbitStyle(index, radius) {
  const angle = (2 * Math.PI * index) / ORBIT_CATEGORIES.length;
  return {
    transform: [
      { translateX: radius * Math.sin(angle) },
      { translateY: -radius * Math.cos(angle) },
    ],
  };
}

/** The categories around `icon`, or around the app's mark when no icon is given. */
export function OrbitIllustration({ icon, size = 260 }) {
  const orbitRadius = size * 0.41;
  const tileSide = size * 0.33;

  return (
    <View
      aria-hidden
      className="items-center justify-center self-center"
      style={getSquareStyle(size)}
    >
      <View
        className="absolute rounded-full border border-dashed border-accent opacity-30"
        style={getSquareStyle(2 * orbitRadius)}
      />
      <View className="absolute rounded-full bg-accent-soft" style={getSquareStyle(size * 0.56)} />
      <View style={[SHADOWS.brand, { borderRadius: tileSide / 3 }]}>
        <BrandTile icon={icon} side={tileSide} />
      </View>
      {ORBIT_CATEGORIES.map((category, index) => (
        <View
          key={category}
          className="absolute rounded-full bg-surface p-[3px]"
          style={[SHADOWS.card, getOrbitStyle(index, orbitRadius)]}
        >
          <IconBadge {...CATEGORY_STYLES[category]} size={size * 0.16} />
        </View>
      ))}
    </View>
  );
}

function BrandTile({ icon, side }) {
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={[0, 0]}
      end={[1, 1]}
      style={[
        getSquareStyle(side),
        { borderRadius: side / 3, alignItems: 'center', justifyContent: 'center' },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={side / 2} color="white" />
      ) : (
        <Image source={markImage} style={getSquareStyle(side)} />
      )}
    </LinearGradient>
  );
}
