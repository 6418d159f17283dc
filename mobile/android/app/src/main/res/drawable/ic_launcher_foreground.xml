<!-- Made by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="160" android:viewportHeight="160">
    <group android:translateX="30" android:translateY="30">
        <path android:fillColor="#ffffff" android:pathData="M86 35.6C81.5 37 77.5 38.6 74.4 40.6C75.2 43.5 75.5 46.6 75.5 49.5C75.5 63.6 64.6 73.5 51 73.5C38 73.5 28.5 64.5 27 51.5C26 42.5 22.5 34 18.3 26.6Q17.2 24.6 19 23.3Q23.2 20.3 28.3 19.6Q30.5 19.3 30.9 21.5C32 28 33.5 34 35.8 38.6Q37 41 39.7 40.4C43.5 39.5 46 37.2 48.6 34C51.8 30 55.6 27.5 60.6 27.5C66 27.5 70.3 30.8 72.7 35.9ZM45.2 72h2.3l-1.6 8H49.5a1.1 1.1 0 0 1 0 2.2H44.5a1.1 1.1 0 0 1 -1.08 -1.32ZM54.7 72h2.3l1.6 8H62.5a1.1 1.1 0 0 1 0 2.2H57.65a1.1 1.1 0 0 1 -1.08 -0.88ZM63 37.4a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM38.5 55.5a3 3 0 1 0 6 0a3 3 0 1 0 -6 0ZM48 55.5a3 3 0 1 0 6 0a3 3 0 1 0 -6 0ZM57.5 55.5a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z" />
    </group>
</vector>
