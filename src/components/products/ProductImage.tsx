import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@components/media/Icon";
import { categories, type Category } from "@constants/categories";
import { useIsOnline } from "@hooks/useIsOnline";
import { useServerApi } from "@hooks/useServerApi";

/** The alpha channel appended to a category's hex colour. */
const TINT_ALPHA = "29";

type ProductImageProps = {
  /** Absolute, or relative to the server. */
  url: string | null | undefined;
  category?: Category;
  size?: number;
};

/** A decorative product photo. The category's icon shows until it loads, or if there is none. */
export function ProductImage({ url, category = "other", size = 56 }: ProductImageProps) {
  const api = useServerApi();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isOnline = useIsOnline();
  const { icon, color } = categories[category];

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          width: size,
          height: size,
          borderRadius: size * 0.2,
          backgroundColor: color + TINT_ALPHA,
        },
      ]}
    >
      {(!url || loadedUrl !== url) && <Icon name={icon} size={size * 0.46} color={color} />}
      {url ? (
        <Image
          // Remounting on reconnection retries a failed photo.
          key={String(hasFailed && isOnline)}
          source={api.resolveUrl(url)}
          recyclingKey={url}
          contentFit="cover"
          alt=""
          onError={() => setHasFailed(true)}
          onLoad={() => setLoadedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
