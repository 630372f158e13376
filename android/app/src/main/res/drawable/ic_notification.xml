<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M29.2 4.7A20 20 0 1 0 43.3 18.8M16.5 19v10M24 16v16M31.5 19v10"
            android:strokeColor="#FFFFFF" android:strokeWidth="3.4" android:strokeLineCap="round" />
        <path android:pathData="M34.7 9.9a3.4 3.4 0 1 0 6.8 0a3.4 3.4 0 1 0 -6.8 0Z" android:fillColor="#FFFFFF" />
    </group>
</vector>
