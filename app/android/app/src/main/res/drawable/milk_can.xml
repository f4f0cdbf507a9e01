<!-- Written by scripts/make-icons.sh. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
            android:pathData="M44 14h8q2 0 2 2v2h6q2 0 2 2v2q0 2-2 2H36q-2 0-2-2v-2q0-2 2-2h6v-2q0-2 2-2zM38 26h20v2h9q6 0 6 6v4q0 6-5 6H28q-5 0-5-6v-4q0-6 6-6h9zM38 31h-9q-3 0-3 3v4q0 3 3 3zM58 31h9q3 0 3 3v4q0 3-3 3zM28 46h40v28H28zM48 50c-3 5-7 9-7 13c0 4 3 7 7 7s7-3 7-7c0-4-4-8-7-13zM28 76h40v3q0 3-3 3H31q-3 0-3-3z" />
    </group>
</vector>
