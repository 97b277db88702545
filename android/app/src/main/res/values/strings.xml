<resources>
    <string name="form_resubmission_message">Reloading sends the form again, which may repeat what it did. Send it again?</string>
</resources>
