# Model-written. Review it before teaching.
key: managing-credit
title: Managing credit
summary: Know what borrowing costs before you sign.
lessons:
  - key: credit-cards
    title: The $1,000 that costs $2,000
    body: |
      Tiana's older sister got her first credit card and put a $1,000 trip on it. The bill came with good news: "Minimum payment: $25."

      It was not good news. Let's see why.

      ## A card is a loan

      A **debit card** spends money that you have. A **credit card** spends the bank's money, and you pay it back.

      If you pay the whole **statement balance** by the due date each month, most cards charge no interest on what you buy. If you pay less, interest starts. The yearly price of borrowing is the **APR**, or annual percentage rate.

      ## Follow the $25

      Her card has a 24% APR. That is about 2% a month. So the first month's interest is about $1,000 × 2% = $20.

      She pays $25, and interest eats $20 of it. Her debt falls by just $25 − $20 = $5.

      Here is how it ends if she pays the same amount each month and buys nothing more.

      | Each month | Paid off in | Total interest |
      | --- | --- | --- |
      | $25 | 82 months | about $1,030 |
      | $100 | 12 months | about $130 |

      At $25 a month, she pays for the trip twice, and it takes almost seven years. Compound growth is at work again. This time it works for the bank.

      {{tool:credit-card}}

      ## Your money reputation

      Lenders report how you pay. That record is your **credit report**. It is boiled down to a **credit score**, most often from 300 to 850. A higher score can get you cheaper loans, and can make it easier to rent a home.

      Two habits matter most:

      1. **Pay on time, every time.** A payment that is 30 days late can stay on your report for seven years.
      2. **Use a small part of your limit.** If your limit is $500, a $450 balance looks risky. A $50 balance does not.

      You may hear that you must carry a balance to build credit. That is a myth. Paying in full builds credit too, and costs you no interest.

      ## When it is your turn

      You must be at least 18 to get your own card. Under 21, you generally need to show your own income or have a cosigner. There is no rush.

      When you do get one, charge only what you could pay for today. Set up automatic payments. And check your credit reports for mistakes. The law lets you see them for free.

      > The minimum payment is the least you can pay without being late. It is not a suggestion of what to pay.
    facilitatorNotes: |
      **Goal:** Each student can say what a small payment does to the cost of a debt.

      **Bring:** A made-up card statement, and 25 paper dollars.

      1. **Open (5 min).** Collect guesses: how long will the trip take to pay off?
      2. **Read (10 min).** Act out the first payment with paper dollars. One student is "interest" and one is "the debt."
      3. **Do (20 min).** Pairs find the APR, due date and balance on your statement. Then they use the tool to find a payment that never clears the debt.
      4. **Close (10 min).** Write a text of advice to Tiana's sister. Answer the checks.

      **Watch for:** Many families borrow to cover basics. Talk about cost, not character. Real minimums often change with the balance, while ours is fixed.
    questions:
      - prompt: You carry a $600 balance at 24% APR. About how much interest is added in one month?
        choices: ["$144", "$24", "$6", "$12"]
        answer: 3
        explanation: A 24% APR is about 2% a month, and $600 × 2% = $12.
      - prompt: How do you avoid interest on what you buy with most credit cards?
        choices:
          ["Pay the minimum on time", "Pay the full statement balance on time", "Stay under your limit"]
        answer: 1
        explanation: The minimum only keeps you from being late. Interest is charged unless you pay the whole statement balance.
      - prompt: Which habit helps a credit score the most?
        choices: ["Paying every bill on time", "Carrying a balance each month", "Using a debit card often"]
        answer: 0
        explanation: Your record of paying on time counts most. You need not pay interest to build credit, and normal debit card use is not reported.

  - key: borrowing-for-college
    title: Borrowing for college
    body: |
      Fatima gets two college letters on the same day. Hill College offers $35,000 in aid. River State offers only $14,000. Her family starts to cheer for Hill.

      Fatima gets out a pencil.

      ## Not all aid is a gift

      - **Grants and scholarships** are gifts. You normally don't pay them back.
      - **Work-study** is a part-time job. You earn the money as you go.
      - **Loans** must be paid back, with interest.

      A letter may add all three together. To compare, find the **net price**. That is the full cost for a year, with housing and books, minus only the gifts.

      | One year | Hill | River |
      | --- | --- | --- |
      | Full cost | $50,000 | $26,000 |
      | Grants | $28,000 | $14,000 |
      | Loans offered | $7,000 | $0 |

      Hill's net price is $50,000 − $28,000 = $22,000. River's is $26,000 − $14,000 = $12,000. The smaller offer is the cheaper school.

      It can go the other way too. Some costly colleges give such large grants that they end up the cheapest. You can't tell until you do the math.

      ## Start with the free form

      The **FAFSA** is the form for federal student aid. States and colleges use it too. It is free, and you fill it out for each year of college. If you can't use it, ask your counselor about state aid and private scholarships.

      ## What a loan really costs

      The amount that you borrow is the **principal**. The time that you take to repay is the **term**. Say Fatima leaves college owing $20,000 at 6%.

      | Term | Each month | Total paid |
      | --- | --- | --- |
      | 10 years | about $222 | about $26,600 |
      | 20 years | about $143 | about $34,400 |

      The longer term feels easier each month, but it costs much more in the end. This is true of car loans too. Always ask for the total, not just the payment.

      {{tool:student-loan}}

      ## Borrow with a plan

      A loan can be a good trade if it helps you finish a degree that raises your pay. A few guides help:

      1. **Use gifts first.** You don't have to take every loan that you are offered.
      2. **Look at federal loans before private ones.** They have fixed rates, and usually more ways to get help if your income is low.
      3. **Ask when interest starts.** On many loans, it builds while you are still in school.
      4. **Compare with your future pay.** One rule of thumb is to borrow less in total than you expect to earn in your first year.

      Loan rules change, so check the current ones at [studentaid.gov](https://studentaid.gov). And if an offer falls short, call the college's aid office. You are allowed to ask them to look again.
    facilitatorNotes: |
      **Goal:** Each student can find the net price in an aid letter, and see what a loan's term does.

      **Bring:** Two made-up aid letters that mix loans in with grants. Check the current federal loan rules first.

      1. **Open (5 min).** Vote on Hill or River from the size of the offers alone.
      2. **Read (10 min).** Sort kinds of aid into "gift," "earn" and "owe."
      3. **Do (20 min).** Pairs find the net price in your letters. They put four years of borrowing into the tool.
      4. **Close (10 min).** List questions for an aid office. Answer the checks.

      **Watch for:** Never ask about family income or immigration status. Treat community college and trade programs as real choices.
    questions:
      - prompt: A college costs $30,000 a year. You are offered $12,000 in grants and $5,000 in loans. What is the net price?
        choices: ["$13,000", "$18,000", "$25,000", "$30,000"]
        answer: 1
        explanation: Subtract only the gifts. $30,000 − $12,000 = $18,000. A loan is a way to pay, not a discount.
      - prompt: You stretch a loan from 10 years to 20, at the same rate. What happens?
        choices:
          [
            "You pay less each month, and less in total",
            "You pay more each month, and less in total",
            "You pay less each month, and more in total",
          ]
        answer: 2
        explanation: Each payment is smaller, but interest builds for twice as long.
      - prompt: Which kind of aid should you use first?
        choices: ["A private loan", "A federal loan", "A credit card", "A grant"]
        answer: 3
        explanation: A grant normally does not have to be paid back, so each grant dollar is one that you need not borrow.
