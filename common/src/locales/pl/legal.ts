import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  operator: 'Kto prowadzi ten Porchlight',
  write: 'Napisz do nas',
  goToDeletion: 'Zaloguj się i usuń konto',
  pages: {
    privacy: {
      title: 'Prywatność',
      intro:
        'Porchlight przechowuje to, czego potrzebują Twoje grupy. Nie ma reklam, analityki ani śledzenia.',
      sections: {
        stored: {
          heading: 'Co jest przechowywane',
          text: 'Twój adres e-mail lub logowanie przez Apple, imię, język, strefa czasowa, ustawienia, zalogowane urządzenia i stan Premium.\n\nTwoje profile, ankiety, głosy, wiadomości, wpisy, szkice, komentarze, serduszka, zdjęcia, motywy i powiadomienia oraz to, co już zostało przeczytane. Zdjęcia są zapisywane bez lokalizacji i innych metadanych.\n\nTwoje prywatne wydarzenia, importowane i obserwowane kalendarze, blokady i zgłoszenia. Jeśli zechcesz je udostępnić, także dzień urodzin, bez roku, i zajęte godziny z kalendarzy w telefonie.',
        },
        seen: {
          heading: 'Kto to widzi',
          text: 'Osoby z grupy widzą to, co w niej udostępniasz, i mogą to zapisać lub wyeksportować. Nie widzą Twojego adresu e-mail, szkiców, blokad, zgłoszeń ani prywatnych wydarzeń, poza tytułem i datą wydarzenia połączonego z wpisem. Twoje urodziny i zajęte godziny widzą tylko wybrane przez Ciebie grupy, ale nigdy tego, co wtedy robisz ani gdzie.\n\nDane nie są szyfrowane end-to-end, więc wskazany niżej operator może odczytać to, co przechowuje serwer. Ze zgłoszeniem dostaje kopię zgłoszonego tekstu i wie, kto je wysłał.',
        },
        device: {
          heading: 'Na Twoim urządzeniu',
          text: 'Aplikacja zachowuje Twoją sesję, szkice i ostatnio pokazane treści, aby działać offline. Czyta tylko wybrane przez Ciebie zdjęcia, a z kalendarza korzysta tylko za Twoją zgodą. W przeglądarce dwa pliki cookie utrzymują logowanie i nie ma żadnych innych.',
        },
        others: {
          heading: 'Inne usługi',
          text: 'Dostawcy hostingu, poczty i powiadomień przetwarzają Twoje dane na zlecenie operatora. Apple bierze udział, gdy logujesz się przez Apple, a sklep, gdy kupujesz subskrypcję; Porchlight nigdy nie widzi danych płatności. Jeśli operator włączy raporty o awariach, Sentry dostaje techniczne dane o awarii i urządzeniu.\n\nTwój adres sieciowy służy do ograniczania nadużyć. Porchlight nie zapisuje go w logach, ale hosting operatora może to robić.',
        },
        kept: {
          heading: 'Jak długo',
          text: 'Zdjęcia flash znikają po 24 godzinach, a powiadomienia po 90 dniach. Usunięte grupy, wydarzenia i zdjęcia wyjęte z wpisu są kasowane po 30 dniach, a zgłoszenie 90 dni po rozpatrzeniu. Reszta zostaje, dopóki nie zostanie usunięta. Kopie zapasowe operatora zawierają usunięte dane do czasu ich zastąpienia.',
        },
        choices: {
          heading: 'Twoje możliwości',
          text: 'W Ustawieniach zmienisz swoje dane, wyłączysz e-maile, wyeksportujesz dane i usuniesz konto. W innych sprawach dotyczących danych napisz do operatora.',
        },
      },
    },
    terms: {
      title: 'Regulamin',
      intro:
        'Ten regulamin obowiązuje między Tobą a wskazanym niżej operatorem. Musisz mieć co najmniej 13 lat lub więcej, jeśli wymaga tego prawo.',
      sections: {
        content: {
          heading: 'Co udostępniasz',
          text: 'Treści pozostają Twoje. Pozwalasz operatorowi przechowywać je i pokazywać grupom, którym je udostępniasz. Udostępniaj tylko to, do czego masz prawo, i szanuj osoby na swoich zdjęciach.',
        },
        conduct: {
          heading: 'Czego nie tolerujemy',
          text: 'Nękania, gróźb, nienawiści, spamu, podszywania się, treści pornograficznych lub drastycznych, niczego, co wykorzystuje dzieci lub im zagraża, ani niczego niezgodnego z prawem.',
        },
        reports: {
          heading: 'Zgłaszanie i blokowanie',
          text: 'Wiadomość, wpis, komentarz, zdjęcie flash lub profil zgłosisz z ich menu; tam też zablokujesz autora. Operator może usuwać treści oraz zawiesić lub usunąć konto, które łamie regulamin. Właściciel grupy może usuwać z niej treści i osoby.',
        },
        premium: {
          heading: 'Premium',
          text: 'Tam, gdzie można kupić Premium, sklep pobiera cenę pokazaną w aplikacji i obsługuje zwroty. Subskrypcja odnawia się sama, dopóki nie anulujesz jej w tym sklepie. Po jej końcu nic Twojego nie znika.',
        },
        service: {
          heading: 'Usługa',
          text: 'Porchlight jest udostępniany w obecnej postaci i może się zmienić, zawieść lub zakończyć działanie, więc eksportuj to, co chcesz zachować. Konto możesz usunąć w każdej chwili. Regulamin nie ogranicza Twoich praw wynikających z przepisów.',
        },
      },
    },
    contact: {
      title: 'Kontakt',
      intro:
        'Napisz do operatora po pomoc, w sprawie swoich danych lub zawieszonego konta. Jeśli możesz, użyj adresu e-mail swojego konta.',
      sections: {
        abuse: {
          heading: 'Coś niepokojącego w grupie?',
          text: 'Zgłoś to z menu w aplikacji, a operator zobaczy to samo co Ty. Autor nie dowie się, kto zgłosił. Jeśli komuś grozi niebezpieczeństwo, zadzwoń pod numer alarmowy.',
        },
      },
    },
    deletion: {
      title: 'Usuwanie konta',
      intro:
        'Konto Porchlight usuniesz w tej przeglądarce, bez aplikacji. W aplikacji zrobisz to w Ustawieniach. Najpierw przekaż lub usuń grupy, które należą do Ciebie.',
      sections: {
        goes: {
          heading: 'Znika od razu',
          text: 'Twoje imię, adres e-mail, ustawienia, profile i ich zdjęcia, głosy, prywatne wydarzenia, motywy, zdjęcia flash, szkice i blokady.',
        },
        stays: {
          heading: 'Co zostaje',
          text: 'Twoje wiadomości, komentarze i ankiety zostają w grupach z podpisem „Były członek”, podobnie jak zdjęcia skopiowane za Twoją zgodą. Wpisy też, chyba że zechcesz je usunąć. Zgłoszenia zostają, już bez powiązania z kontem, do 90 dni po rozpatrzeniu. Kopie zapasowe operatora zawierają Twoje dane do czasu ich zastąpienia.\n\nSubskrypcja trwa, dopóki nie anulujesz jej w sklepie.',
        },
        lockedOut: {
          heading: 'Jeśli nie możesz się zalogować',
          text: 'Jeśli logujesz się przez Apple, wpisz adres e-mail, który Apple udostępnia Porchlight. W innym razie napisz do operatora z adresu swojego konta i poproś o jego usunięcie.',
        },
      },
    },
  },
};
