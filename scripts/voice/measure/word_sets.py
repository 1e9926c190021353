"""The ids of the first release's words. Every other word is a later word."""

# Their transcripts guided the rules in sounds.ts.
TUNING_IDS = """
w_aba w_af w_afor w_ahava w_akh w_arba w_arye w_atsuv w_ayef w_ayin w_beyt_sefer w_boker_tov w_dag w_eser w_gaava
w_glida w_haftaa w_kelev w_ken w_khag w_khalav w_khalon w_khamesh w_khatul w_kise w_lavan w_layla_tov w_lo w_mafteakh
w_makhberet w_malon w_mekhonit w_mila w_mits w_mitsva w_mizvada w_mora w_navi w_ner w_oniya w_otobus w_ozen w_pakhad
w_pe w_regel w_rosh w_sefer w_shaon w_shen w_shesh w_sheva w_shtayim w_shulkhan w_simla w_talmid w_tapuakh w_tesha
w_tinok w_tora w_tsahov w_varod w_yad w_yalda w_yam w_yeled
""".split()

HELD_OUT_IDS = """
w_adom w_akhat w_akhot w_bayit w_beten w_bevakasha w_beytsa w_brakha w_delet w_derekh w_emuna w_erev_tov w_gamal
w_gvina w_ima w_iparon w_kaas w_kadur w_kakhol w_katom w_khokhma w_khum w_kita w_kof w_lehitraot w_lekhem w_lev
w_luakh w_mapa w_marak w_matos w_mayim w_mishpakha w_mita w_para w_pil w_ragua w_rakevet w_saba w_sameakh w_savta
w_shabat w_shakhor w_shalom w_shalosh w_shmone w_shofar w_slikha w_sus w_tfila w_tikva w_toda w_tsipor w_uga w_yarok
""".split()
