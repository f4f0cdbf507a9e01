<resources>
    <string name="app_name" translatable="false">Conta do Leite</string>
</resources>
