<!-- Made by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="150" android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path android:pathData="M-100 -100H200V200H-100Z">
            <aapt:attr xmlns:aapt="http://schemas.android.com/aapt" name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startColor="#0d9488" android:startX="0" android:startY="0"
                    android:endColor="#003470" android:endX="100" android:endY="100" />
            </aapt:attr>
        </path>
    </group>
</vector>
