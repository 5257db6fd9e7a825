<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0 0h108v108H0z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endX="90"
                android:endY="90"
                android:startX="18"
                android:startY="18"
                android:type="linear">
                <item android:color="#B3120B" android:offset="0" />
                <item android:color="#DA1C12" android:offset="0.7" />
                <item android:color="#E0301E" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
