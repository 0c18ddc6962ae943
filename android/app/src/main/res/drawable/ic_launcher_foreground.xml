<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="180" android:viewportHeight="180">
    <group android:translateX="38" android:translateY="42">
        <group android:rotation="-14" android:pivotX="43" android:pivotY="50">
            <path android:fillColor="#66FFFFFF" android:pathData="M27,18h32a7,7 0 0 1 7,7v50a7,7 0 0 1 -7,7h-32a7,7 0 0 1 -7,-7v-50a7,7 0 0 1 7,-7z" />
        </group>
        <group android:rotation="7" android:pivotX="55" android:pivotY="50">
            <path android:fillColor="#FFFFFF" android:pathData="M39,18h32a7,7 0 0 1 7,7v50a7,7 0 0 1 -7,7h-32a7,7 0 0 1 -7,-7v-50a7,7 0 0 1 7,-7z" />
        </group>
        <path android:strokeColor="@color/brand" android:strokeWidth="5.5" android:strokeLineCap="round"
            android:strokeLineJoin="round" android:pathData="M39,64l10,-13l8,7l13,-19" />
        <path android:fillColor="#FFCA28" android:pathData="M80,5q2,13 15,15q-13,2 -15,15q-2,-13 -15,-15q13,-2 15,-15z" />
    </group>
</vector>
