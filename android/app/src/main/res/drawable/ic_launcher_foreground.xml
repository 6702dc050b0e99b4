<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M39,31h30a3,3 0 0 1 3,3v43l-6,-4l-6,4l-6,-4l-6,4l-6,-4l-6,4v-43a3,3 0 0 1 3,-3z M44,40h20a1.75,1.75 0 0 1 0,3.5h-20a1.75,1.75 0 0 1 0,-3.5z M44,48.5h20a1.75,1.75 0 0 1 0,3.5h-20a1.75,1.75 0 0 1 0,-3.5z M44,60h5a1.75,1.75 0 0 1 0,3.5h-5a1.75,1.75 0 0 1 0,-3.5z M57,60h7a1.75,1.75 0 0 1 0,3.5h-7a1.75,1.75 0 0 1 0,-3.5z" />
    </group>
</vector>
