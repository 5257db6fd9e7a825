<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:rotation="45"
        android:scaleX="0.56"
        android:scaleY="0.56"
        android:translateX="6"
        android:translateY="6">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M45 1.7a6 6 0 0 1 6 0l16.5 9.6a6 6 0 0 1 3 5.2v19a6 6 0 0 1-3 5.2L55 48v9h9a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2h-9v7h12a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H55v4a7 7 0 0 1-14 0V48l-12.5-7.3a6 6 0 0 1-3-5.2v-19a6 6 0 0 1 3-5.2zM48 16a10 10 0 1 0 0 20 10 10 0 0 0 0-20z" />
    </group>
</vector>
